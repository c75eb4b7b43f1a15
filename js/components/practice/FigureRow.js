import {useLayout} from '../../hooks/useLayout';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';

/** A ListRow that ends with the text `figure`. When text is large, `inlineFigure` starts the subtitle instead. */
export function FigureRow({figure, inlineFigure = figure, figureColor, subtitle, ...rowProps}) {
  const {hasLargeText} = useLayout();
  const figureText = (
    <AppText variant="label" color={figureColor} isTabular>
      {figure}
    </AppText>
  );
  return (
    <ListRow
      subtitle={hasLargeText && figure ? `${inlineFigure} · ${subtitle}` : subtitle}
      trailing={!hasLargeText && figureText}
      {...rowProps}
    />
  );
}
