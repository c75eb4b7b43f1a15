import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../../components/Banner';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {TextField} from '../../components/TextField';
import {renderComponent} from '../support/renderComponent';

const listAnnouncements = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

beforeEach(() => {
  jest.useFakeTimers();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
});

it.each([
  ['an error banner', <Banner key="banner" variant="error" message="Not saved" />],
  ['a field error', <TextField key="field" label="Label" error="Not saved" />],
])('announces %s', (description, element) => {
  renderComponent(element);
  expect(listAnnouncements()).toEqual(['Not saved']);
});

it('does not announce a standing notice', () => {
  renderComponent(<Banner message="Adult norms used" />);
  expect(listAnnouncements()).toEqual([]);
});

it('presents the current tab as a selected button', () => {
  const options = ['Table', 'Diagram'].map((label) => ({value: label, label}));
  renderComponent(<SegmentedTabs options={options} value="Diagram" />);
  expect(screen.getByRole('button', {selected: true})).toHaveTextContent('Diagram');
});
