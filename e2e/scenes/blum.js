import {getControl, pressControl} from '../support/queries';

const editor = {routes: [{name: 'home'}, {name: 'blumEditor'}]};
const singleRow = {...editor, settings: {blumSelection: [{measurementId: 'anb', mean: 3, sd: 1.5}]}};

const searchCatalog = (query) => async (page) => {
  await pressControl(page, 'All measurements', 'tab');
  await getControl(page, 'Search measurements', 'searchbox').fill(query);
};

async function saveInvalidNorm(page) {
  await pressControl(page, /^ANB/);
  await getControl(page, 'SD (°)', 'textbox').fill('0');
  await pressControl(page, 'Save');
  await getControl(page, 'SD (°)', 'textbox').scrollIntoViewIfNeeded();
}

async function leaveWithEdit(page) {
  await pressControl(page, /^Remove SNA/);
  await pressControl(page, 'Back');
}

async function saveEdit(page) {
  await pressControl(page, /^Remove SNA/);
  await pressControl(page, 'Save');
  await page.getByRole('alert').waitFor();
}

export const scenes = [
  {name: 'blum-editor', scenario: editor},
  {name: 'blum-editor-norms', scenario: editor, prepare: (page) => pressControl(page, /^SNA/)},
  {name: 'blum-editor-invalid', scenario: singleRow, prepare: saveInvalidNorm},
  {name: 'blum-editor-empty', scenario: singleRow, prepare: (page) => pressControl(page, /^Remove ANB/)},
  {name: 'blum-editor-catalog', scenario: editor, prepare: searchCatalog('incisor')},
  {name: 'blum-editor-no-match', scenario: editor, prepare: searchCatalog('zygoma')},
  {
    name: 'blum-editor-reset',
    scenario: singleRow,
    prepare: (page) => pressControl(page, 'Reset to the default selection'),
  },
  {name: 'blum-editor-save-failed', scenario: {...editor, switches: {isStorageFull: true}}, prepare: saveEdit},
  {name: 'blum-editor-discard', scenario: editor, prepare: leaveWithEdit},
];
