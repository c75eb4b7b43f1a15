import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {RowIcon} from '../../components/RowIcon';
import {SectionPanel} from '../../components/SectionPanel';
import {ToggleRow} from '../../components/ToggleRow';
import {useLayout} from '../../hooks/useLayout';
import {radii, spacing} from '../../theme/spacing';

const SECTION_ICONS = {
  patient: 'account-outline',
  image: 'image-outline',
  table: 'table',
  diagram: 'vector-polyline',
  conclusions: 'text-box-outline',
  vto: 'arrow-all',
};

/** The report's sections as checkboxes, and the choice among several `scenarios`. */
export function SectionChoices({sections, onSectionsChange, scenarios, scenario, onScenarioChange, isDisabled}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();

  function describeSection(id) {
    if (id === 'vto') {
      return scenarios.length === 1 ? scenario.name : t('reports.sections.vto.hint', {count: scenarios.length});
    }
    return t(
      id === 'patient' && !sections.patient ? 'reports.sections.patient.omitted' : `reports.sections.${id}.hint`,
    );
  }

  const renderSection = ([id, icon]) => {
    const rowProps = {
      leading: <RowIcon name={icon} />,
      title: t(`reports.sections.${id}.title`),
      style: styles.row,
    };
    // A disabled checkbox would dim the sentence that says how to get a scenario.
    if (id === 'vto' && scenarios.length === 0) {
      return <ListRow key={id} {...rowProps} subtitle={t('reports.sections.vto.none')} />;
    }
    return (
      <ToggleRow
        key={id}
        {...rowProps}
        role="checkbox"
        subtitle={describeSection(id)}
        isOn={sections[id]}
        disabled={isDisabled}
        onChange={(isOn) => onSectionsChange({...sections, [id]: isOn})}
      />
    );
  };
  const renderScenario = ({id, name}) => (
    <ToggleRow
      key={id}
      role="radio"
      title={name}
      isOn={id === scenario.id}
      disabled={isDisabled}
      onChange={() => onScenarioChange(id)}
      style={styles.row}
    />
  );
  return (
    <SectionPanel style={styles.panel}>
      {Object.entries(SECTION_ICONS).map(renderSection)}
      {sections.vto && scenarios.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('reports.sections.vto.title')}
          style={hasLargeText ? styles.shallowIndent : styles.iconIndent}>
          {scenarios.map(renderScenario)}
        </View>
      )}
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, padding: spacing.tiny},
  row: {paddingVertical: 10, borderRadius: radii.card},
  iconIndent: {marginLeft: 52},
  shallowIndent: {marginLeft: spacing.large},
});
