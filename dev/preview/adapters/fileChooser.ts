import type { ChosenFile, PickSource } from '../../standIns/filePicker';

const ACCEPTED_TYPES: Record<PickSource, string> = {
  camera: 'image/*',
  photos: 'image/*',
  pdfOrImage: 'application/pdf,image/*',
  any: '',
};

export async function chooseFile(source: PickSource): Promise<ChosenFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[source];
  input.hidden = true;
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (file === undefined) {
    return null;
  }
  // A phone's camera and photo library give no meaningful file name.
  const name = source === 'camera' || source === 'photos' ? null : file.name;
  return { name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
