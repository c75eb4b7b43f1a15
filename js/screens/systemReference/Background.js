import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListGroup} from '../../components/ListGroup';
import {SectionHeading} from '../../components/SectionHeading';
import {spacing} from '../../theme/spacing';

/** The prose of a reference: history, purpose, reading and limits, then the sources. */
export function Background({reference}) {
  const {t} = useTranslation();
  const renderSection = ({id, paragraphs}) => (
    <View key={id}>
      <SectionHeading title={t(`library.reference.sections.${id}`)} />
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
    </View>
  );
  const renderSource = ({id, label, citation, url}) => (
    <View key={id} style={styles.source}>
      <AppText variant="small" weight={600}>
        {label}
      </AppText>
      <AppText variant="small" color="textSecondary" selectable>
        {[citation, url].filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
  return (
    <>
      {reference.sections.map(renderSection)}
      {reference.sources.length > 0 && (
        <>
          <SectionHeading title={t('library.reference.sources')} />
          <ListGroup>{reference.sources.map(renderSource)}</ListGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: {marginBottom: spacing.small, lineHeight: 22},
  source: {gap: 2, padding: spacing.medium},
});
