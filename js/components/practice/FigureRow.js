import {useLayout} from '../../hooks/useLayout';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';

/** A ListRow that ends with the text `figure`, which moves into the subtitle when text is large. */
export function FigureRow({figure, figureColor, subtitle, ...rowProps}) {
  const {hasLargeText} = useLayout();
  const figureText = (
    <AppText variant="label" color={figureColor} isTabular>
      {figure}
    </AppText>
  );
  return (
    <ListRow
      subtitle={hasLargeText && figure ? `${figure} · ${subtitle}` : subtitle}
      trailing={!hasLargeText && figureText}
      {...rowProps}
    />
  );
}
