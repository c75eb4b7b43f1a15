import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {radii} from '../theme/spacing';

const DURATION_MS = 4000;

/** Shows `message` briefly at the bottom of its parent, and nothing while `message` is null. */
export function MessageSnackbar({message, onDismiss, style}) {
  if (!message) {
    return null;
  }
  return (
    <Snackbar
      key={message}
      visible
      duration={DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={style}
      style={styles.snackbar}>
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {alignSelf: 'center', width: '94%', maxWidth: 480, borderRadius: radii.chip},
});
