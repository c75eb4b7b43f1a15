import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

const BANNER_PROPS_BY_STATUS = {
  pending: {variant: 'notice', icon: 'clock-outline'},
  failed: {variant: 'error'},
  restoreFailed: {variant: 'error'},
  nothingToRestore: {variant: 'notice'},
  restored: {variant: 'success'},
};

/** Reports the outcome of a purchase or a restore. It renders nothing for an idle or busy `status`. */
export function PurchaseNotice({status, style}) {
  const {t} = useTranslation();
  const bannerProps = BANNER_PROPS_BY_STATUS[status];
  if (!bannerProps) {
    return null;
  }
  return (
    <Banner
      {...bannerProps}
      isAnnounced
      title={t(`patients.purchase.${status}.title`)}
      message={t(`patients.purchase.${status}.message`)}
      testID="purchaseNotice"
      style={style}
    />
  );
}
