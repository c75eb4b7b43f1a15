import {FLAGS} from '../diagram/marks';
import {createMarkedPart, createNotePart, createPanelBlock, createTextPart, joinColumns, stackParts} from './blocks';
import {markup} from './markup';
import {BODY_TEXT, COLUMN_GAP, TITLE_TEXT} from './reportStyles';

const LABEL_WIDTH = 170;
const FINDING_COLUMN_COUNT = 3;

/** Returns the conclusions that the summary's own two lines do not already state. */
function listFindings({summary, conclusions}) {
  return conclusions.filter(
    ({isAvailable, title}) => isAvailable && title !== summary.title && title !== summary.detail,
  );
}

function createFindingParts(findings, totalWidth) {
  const width = (totalWidth + COLUMN_GAP) / FINDING_COLUMN_COUNT - COLUMN_GAP;
  const columns = findings.map(({topic, title}) => ({
    width,
    ...stackParts([createNotePart(topic, width), createTextPart(title, width, BODY_TEXT, 'strong')], 0),
  }));
  return Array.from({length: Math.ceil(columns.length / FINDING_COLUMN_COUNT)}, (unused, index) =>
    joinColumns(columns.slice(index * FINDING_COLUMN_COUNT, (index + 1) * FINDING_COLUMN_COUNT)),
  );
}

/** Returns the panel that gives a reader of the first page the main finding, the others, and the count of each flag. */
export function buildSummaryBlock({analysis, paper, palette, t}) {
  const {title, detail, flagCounts} = analysis.summary;
  const counts = FLAGS.filter((kind) => flagCounts[kind] > 0).map((kind) => ({
    kind,
    text: t(`results.flagCounts.${kind}`, {count: flagCounts[kind]}),
  }));
  const label = {content: markup`<p class="warning end">${t('common.preliminary')}</p>`, height: BODY_TEXT.lineHeight};
  return createPanelBlock(paper, '', (width) => {
    const titleWidth = width - LABEL_WIDTH - COLUMN_GAP;
    const heading = stackParts(
      [createTextPart(title, titleWidth, TITLE_TEXT, 'title'), createTextPart(detail, titleWidth)],
      2,
    );
    return [
      joinColumns([
        {...heading, width: titleWidth},
        {...label, width: LABEL_WIDTH},
      ]),
      ...createFindingParts(listFindings(analysis), width),
      createMarkedPart(counts, width, palette),
    ];
  });
}
