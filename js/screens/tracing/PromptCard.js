import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/spacing';
import {CompletionSummary} from './CompletionSummary';
import {PromptSketch} from './PromptSketch';
import {PromptDescription, PromptTitle} from './PromptText';

/** The sketch beside the prompt's texts. With `size.isStacked` the description runs below both. */
export function PromptCard({session, size, style}) {
  const {code} = session;
  const {sketchSize, maxLargeTitleLength, isStacked, isLarge} = size;
  const description = <PromptDescription code={code} isLarge={isLarge} />;
  return (
    <ScrollView key={code} persistentScrollbar style={style}>
      {code === null ? (
        <CompletionSummary session={session} />
      ) : (
        <>
          <View style={[styles.row, isStacked && styles.stackedRow]}>
            <PromptSketch session={session} width={sketchSize} height={sketchSize} />
            <View style={styles.texts}>
              <PromptTitle session={session} maxLargeTitleLength={maxLargeTitleLength} />
              {!isStacked && description}
            </View>
          </View>
          {isStacked && description}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.medium},
  stackedRow: {alignItems: 'center'},
  texts: {flex: 1},
});
