import {createBlock, createHeadingBlock, createMarkedPart, createTextPart, joinColumns, stackParts} from './blocks';
import {markup} from './markup';
import {BLOCK_GAP, BODY_TEXT, COLUMN_GAP, SUBTITLE_TEXT} from './reportStyles';

const TOPIC_WIDTH = 160;

/** Returns a ruled entry: its `topic` and the label that qualifies it, beside the parts of `buildParts(width)`. */
function createEntryBlock(topic, {paper, t}, buildParts) {
  const width = paper.contentWidth - TOPIC_WIDTH - COLUMN_GAP;
  const topicParts = [
    createTextPart(topic, TOPIC_WIDTH, BODY_TEXT, 'topic'),
    {content: markup`<p class="warning light">${t('common.preliminary')}</p>`, height: BODY_TEXT.lineHeight},
  ];
  const {content, height} = joinColumns([
    {...stackParts(topicParts, 0), width: TOPIC_WIDTH},
    {...stackParts(buildParts(width), 3), width},
  ]);
  return createBlock({content: markup`<div class="entry">${content}</div>`, height: height + BLOCK_GAP});
}

function buildConclusionBlock({topic, title, text, evidence, tally = []}, report) {
  const {palette, t} = report;
  const votes = tally.map(({vote, count, label}) => ({
    kind: vote,
    text: t('results.conclusions.tally', {count, label}),
  }));
  const values = evidence.map((item) => ({kind: item.vote ?? item.flag, text: `${item.label} ${item.valueText}`}));
  return createEntryBlock(topic, report, (width) => [
    createTextPart(title, width, SUBTITLE_TEXT, 'subtitle'),
    createTextPart(text, width),
    createMarkedPart(votes, width, palette),
    createMarkedPart(values, width, palette),
  ]);
}

function buildUnavailableBlock(conclusions, report) {
  return createEntryBlock(conclusions[0].title, report, (width) => [
    createTextPart(conclusions.map(({topic}) => topic).join(' · '), width, BODY_TEXT, 'muted'),
  ]);
}

function buildAuthorBlock(report) {
  const {heading, paragraphs} = report.analysis.authorAnalysis;
  return createEntryBlock(heading, report, (width) => paragraphs.map((paragraph) => createTextPart(paragraph, width)));
}

/** Returns each criterion with its evidence, the author's analysis, and a list of the criteria that lack data. */
export function buildConclusionBlocks(report) {
  const {conclusions} = report.analysis;
  const unavailableConclusions = conclusions.filter(({isAvailable}) => !isAvailable);
  return [
    createHeadingBlock(report.t('results.tabs.conclusions')),
    ...conclusions.filter(({isAvailable}) => isAvailable).map((conclusion) => buildConclusionBlock(conclusion, report)),
    buildAuthorBlock(report),
    unavailableConclusions.length > 0 && buildUnavailableBlock(unavailableConclusions, report),
  ].filter(Boolean);
}
