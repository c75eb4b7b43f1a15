import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {ToneProvider} from '../theme/ToneProvider';

function FocusedStatusBar({tone}) {
  return useIsFocused() ? <StatusBar barStyle={tone === 'dark' ? 'light-content' : 'dark-content'} /> : null;
}

/**
 * The frame of every screen: page colour, status bar, the top and side safe areas, and an optional right-hand `rail`.
 * The bottom safe area belongs to BottomBar and ScrollContent. With `isEdgeToEdge` the children apply all insets.
 */
export function Screen({tone = 'light', statusBarTone = tone, rail, isEdgeToEdge, testID, children}) {
  const insets = useSafeAreaInsets();
  const insetStyle = {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: rail ? 0 : insets.right};
  return (
    <ToneProvider tone={tone}>
      <View testID={testID} style={[styles.frame, styles[tone]]}>
        <FocusedStatusBar tone={statusBarTone} />
        <View style={[styles.content, !isEdgeToEdge && insetStyle]}>{children}</View>
        {rail}
      </View>
    </ToneProvider>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, flexDirection: 'row'},
  light: {backgroundColor: colors.background},
  dark: {backgroundColor: colors.darkBackground},
  content: {flex: 1},
});
