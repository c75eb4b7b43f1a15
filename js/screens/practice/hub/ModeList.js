import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/IconDisc';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {getToday} from '../../../core/patients/calendarDates';
import {countOnTarget, findNextReviewDate, listDueCodes} from '../../../core/practice/schedule';
import {useFormat} from '../../../hooks/useFormat';

function ReviewRow({schedule, onReview}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const dueCodes = listDueCodes(schedule, getToday());
  if (dueCodes.length > 0) {
    return (
      <ListRow
        leading={<IconDisc name="history" color="warning" backgroundColor="warningContainer" />}
        title={t('practice.hub.reviewTitle')}
        subtitle={t('practice.hub.reviewDue', {count: dueCodes.length})}
        onPress={() => onReview(dueCodes)}
      />
    );
  }
  const nextDate = findNextReviewDate(schedule);
  return (
    <ListRow
      leading={<IconDisc name="history" color="textSecondary" backgroundColor="surfaceVariant" />}
      title={t('practice.hub.reviewTitle')}
      subtitle={nextDate ? t('practice.hub.reviewLater', {date: formatDate(nextDate)}) : t('practice.hub.reviewEmpty')}
    />
  );
}

/** The ways into review, the timed test and progress. */
export function ModeList({schedule, onReview, onTest, style}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const counts = {count: Object.keys(schedule).length, onTargetCount: countOnTarget(schedule)};
  return (
    <ListGroup style={style}>
      <ReviewRow schedule={schedule} onReview={onReview} />
      <ListRow
        leading={<IconDisc name="timer-outline" />}
        title={t('practice.hub.testTitle')}
        subtitle={t('practice.hub.testMessage')}
        onPress={onTest}
      />
      <ListRow
        leading={<IconDisc name="chart-line" />}
        title={t('practice.progress.title')}
        subtitle={counts.count > 0 ? t('practice.card.onTarget', counts) : t('practice.hub.progressEmpty')}
        onPress={() => navigation.navigate('practiceProgress')}
      />
    </ListGroup>
  );
}
