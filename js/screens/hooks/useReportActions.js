import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {deleteReport, mailReport, shareReport} from '../../state/reports';

/**
 * Returns the actions on a saved report, which run one at a time, and the `banner` props for the last failure.
 * Without a mail account, the banner offers the share sheet.
 */
export function useReportActions() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [failure, setFailure] = useState(null);
  const isRunningRef = useRef(false);

  /** Resolves to whether `thunk` ran and succeeded. */
  async function runAction(report, thunk) {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setFailure(null);
    const {error} = await dispatch(thunk);
    isRunningRef.current = false;
    setFailure(error ? {report, code: error.code} : null);
    return !error;
  }

  const shareFile = (report) => runAction(report, shareReport(report.id));
  const deleteFile = (report) => runAction(report, deleteReport(report.id));
  const mailFile = (report) => {
    const subject = report.fileName.replace(/\.pdf$/, '');
    return runAction(report, mailReport({reportId: report.id, subject, body: t('reports.mailBody')}));
  };
  const remedy =
    failure?.code === 'mailUnavailable'
      ? {isAnnounced: true, actionLabel: t('reports.shareInstead'), onAction: () => shareFile(failure.report)}
      : {variant: 'error'};
  return {shareFile, mailFile, deleteFile, banner: failure && {message: t(`errors.${failure.code}`), ...remedy}};
}
