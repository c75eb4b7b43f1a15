import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const SetDialogCountContext = createContext(null);

/** Hides its children from TalkBack while a DialogPortal is mounted. Paper's modals confine only VoiceOver. */
export function DialogHost({children}) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <SetDialogCountContext value={setDialogCount}>
      <View
        importantForAccessibility={dialogCount > 0 ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.host}>
        {children}
      </View>
    </SetDialogCountContext>
  );
}

/** Renders a Paper dialog or modal above every screen. */
export function DialogPortal({children}) {
  const setDialogCount = useContext(SetDialogCountContext);
  useEffect(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({host: {flex: 1}});
