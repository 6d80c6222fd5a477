import { render, screen } from '@testing-library/react-native';
import { PdfView } from '../../src/platform/native/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfView uri="file:///manual.pdf" {...callbacks} />);
  return { ...callbacks, libraryProps: screen.root.props };
}

test('loading reports page 1 and the page count', () => {
  const { libraryProps, onPageChange } = renderPdfView();

  libraryProps.onLoadComplete(12, '/manual.pdf');

  expect(onPageChange).toHaveBeenLastCalledWith(1, 12);
});

test('reloading reports the current page', () => {
  const { libraryProps, onPageChange } = renderPdfView();

  libraryProps.onPageChanged(5, 12);
  libraryProps.onLoadComplete(12, '/manual.pdf');

  expect(onPageChange).toHaveBeenLastCalledWith(5, 12);
});

test('a load failure reaches onError', () => {
  const { libraryProps, onError } = renderPdfView();
  const error = new Error('Password required or incorrect password.');

  libraryProps.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
