import {fireEvent, render, screen} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {PdfViewer} from '../../services/PdfViewer';

jest.mock('react-native-pdf', () => () => null);

it('reports the page count of a loaded file', () => {
  const onLoad = jest.fn();
  render(<PdfViewer uri="file:///report.pdf" onLoad={onLoad} />);
  fireEvent(screen.UNSAFE_getByType(Pdf), 'loadComplete', 3, '/report.pdf', {width: 595, height: 842});
  expect(onLoad).toHaveBeenCalledWith(3);
});

it('reports a file that cannot be opened', () => {
  const onError = jest.fn();
  render(<PdfViewer uri="file:///report.pdf" onError={onError} />);
  screen.UNSAFE_getByType(Pdf).props.onError(new Error('Load pdf failed'));
  expect(onError).toHaveBeenCalledTimes(1);
});
