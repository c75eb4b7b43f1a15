import {ProgressSegments} from '../../components/viewer/ProgressSegments';
import {STATUS_STYLES} from './landmarkStatuses';

/** One segment for each prompt, in the colour of its status. */
export function TracingProgress({session: {codes, statuses, code}}) {
  const getColorRole = (segmentCode) => {
    const status = segmentCode === code ? 'current' : statuses[segmentCode];
    return status === 'missing' ? 'divider' : STATUS_STYLES[status].color;
  };
  return <ProgressSegments colorRoles={codes.map(getColorRole)} />;
}
