import {FLAGS} from '../diagram/marks';
import {createHeadingBlock, createPanelBlock, createTextPart, createWrappedPart} from './blocks';
import {markup, renderMarkedText} from './markup';
import {BODY_TEXT, TITLE_TEXT} from './reportStyles';

/** Returns the first line of a panel that draws a conclusion: its `topic`, and the label that qualifies it. */
function createTopicPart(topic, t) {
  const content = markup`<div class="line"><span class="overline">${topic}</span><span class="warning">${t('common.preliminary')}</span></div>`;
  return {content, height: BODY_TEXT.lineHeight};
}

function createMarkedPart(entries, width, palette) {
  const items = entries.map(({kind, text}) => ({text, content: renderMarkedText(kind, text, palette)}));
  return items.length > 0 ? createWrappedPart(items, width) : null;
}

export function buildSummaryBlock({analysis: {summary}, paper, palette, t}) {
  const counts = FLAGS.map((kind) => ({
    kind,
    text: t(`results.flagCounts.${kind}`, {count: summary.flagCounts[kind]}),
  }));
  return createPanelBlock(paper, '', (width) => [
    createTopicPart(t('reports.pdf.summary'), t),
    createTextPart(summary.title, width, TITLE_TEXT, 'title'),
    createTextPart(summary.detail, width),
    createMarkedPart(counts, width, palette),
  ]);
}

function buildConclusionBlock({topic, title, text, evidence, tally = []}, {paper, palette, t}) {
  const votes = tally.map(({vote, count, label}) => ({
    kind: vote,
    text: t('results.conclusions.tally', {count, label}),
  }));
  const values = evidence.map((item) => ({kind: item.vote ?? item.flag, text: `${item.label} ${item.valueText}`}));
  return createPanelBlock(paper, '', (width) => [
    createTopicPart(topic, t),
    createTextPart(title, width, TITLE_TEXT, 'title'),
    createTextPart(text, width),
    createMarkedPart(votes, width, palette),
    createMarkedPart(values, width, palette),
  ]);
}

function buildUnavailableBlock(conclusions, {paper, t}) {
  return createPanelBlock(paper, 'plain', (width) => [
    createTopicPart(conclusions[0].title, t),
    createTextPart(conclusions.map(({topic}) => topic).join(' · '), width, BODY_TEXT, 'muted'),
  ]);
}

function buildAuthorBlock({analysis: {authorAnalysis}, paper, t}) {
  return createPanelBlock(paper, 'plain', (width) => [
    createTopicPart(authorAnalysis.heading, t),
    ...authorAnalysis.paragraphs.map((paragraph) => createTextPart(paragraph, width)),
  ]);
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
