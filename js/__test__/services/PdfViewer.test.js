import {render, screen} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {PdfViewer} from '../../services/PdfViewer';

jest.mock('react-native-pdf', () => () => null);

it('reports a file that cannot be opened', () => {
  const onError = jest.fn();
  render(<PdfViewer uri="file:///report.pdf" onError={onError} />);
  screen.UNSAFE_getByType(Pdf).props.onError(new Error('Load pdf failed'));
  expect(onError).toHaveBeenCalledTimes(1);
});
