import { strFromU8 } from 'fflate';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { Button, Text, TextInput } from 'react-native';
import type { Disk } from '../../dev/standIns/disk';
import type {
  DateTimePickerProps,
  NativeViews,
  PdfViewProps,
} from '../../src/platform/nativeViews';

/** Changing the text of the input confirms that value. */
function DateTimePicker({ isVisible, mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  return isVisible ? (
    <>
      <TextInput
        accessibilityLabel={`System ${mode} picker`}
        value={value}
        onChangeText={onConfirm}
      />
      <Button title="Dismiss system picker" onPress={onCancel} />
    </>
  ) : null;
}

function WindowOverlay({ children }: PropsWithChildren) {
  return children;
}

export function createFakeViews(disk: Disk): NativeViews {
  function countPages(uri: string): number {
    const path = decodeURI(uri.replace('file://', ''));
    const content = disk.hasFile(path) ? strFromU8(disk.readFile(path), true) : '';
    return content.match(/\/Type\s*\/Page\b/g)?.length ?? 0;
  }

  /** Shows its URI. It reports an error when the file is missing or has no page objects. */
  function PdfView({ uri, onPageChange, onError }: PdfViewProps) {
    const reportPages = useEffectEvent((pageCount: number) =>
      pageCount > 0 ? onPageChange(1, pageCount) : onError(new Error(`${uri} has no PDF pages`)),
    );
    useEffect(() => {
      reportPages(countPages(uri));
    }, [uri]);
    return <Text accessibilityLabel="PDF view">{uri}</Text>;
  }

  return { DateTimePicker, PdfView, WindowOverlay };
}
