/** The icon and palette role of each landmark status. */
export const STATUS_STYLES = {
  current: {icon: 'record-circle-outline', color: 'highlight'},
  placed: {icon: 'check-circle', color: 'brand'},
  reused: {icon: 'link-variant', color: 'brand'},
  suspect: {icon: 'alert', color: 'flagAbove'},
  notVisible: {icon: 'eye-off-outline', color: 'textSecondary'},
  missing: {icon: 'circle-outline', color: 'outline'},
};
