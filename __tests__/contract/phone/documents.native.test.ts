import '../../support/phone';
import { File as NodeFile } from 'node:buffer';
import { Share } from 'react-native';
import { phoneDocuments } from '@/native/documents';
import { readRouteFile } from '@/services/routeFiles/readRouteFile';
import { createFakeDocuments } from '../../../dev/fakes/documents';
import { sheets } from '../../support/phone/nativeDocuments';

function onPhone() {
  Object.assign(sheets, { toPick: null, shared: [] });
  const texts = [];
  jest
    .spyOn(Share, 'share')
    .mockImplementation(async ({ message }) => texts.push({ text: message }));
  return {
    documents: phoneDocuments,
    offer: (name, text) => (sheets.toPick = { name, text }),
    received: () => [
      ...sheets.shared.map(({ file, mimeType }) => ({
        name: file.name,
        mimeType,
        text: file.textSync(),
      })),
      ...texts,
    ],
  };
}

function standIn() {
  const saved = [];
  let offered = null;
  return {
    documents: createFakeDocuments({
      choose: async () => offered,
      save: (file) => saved.push(file),
    }),
    offer: (name, text) => (offered = new NodeFile([text], name)),
    received: () => saved,
  };
}

describe.each([
  ['the phone', onPhone],
  ['the stand-in', standIn],
])('documents on %s', (_, open) => {
  test('a picked file comes with its name and bytes, and no pick is null', async () => {
    const { documents, offer } = open();
    expect(await documents.pick(3)).toBeNull();
    offer('My trip.fpl', 'abc');
    const { name, size, bytes } = await documents.pick(3);
    expect([name, size, [...bytes]]).toEqual(['My trip.fpl', 3, [97, 98, 99]]);
  });

  test('a file over the limit is not read', async () => {
    const { documents, offer } = open();
    offer('film.mov', 'abcd');
    expect(await documents.pick(3)).toEqual({ name: 'film.mov', size: 4, bytes: null });
  });

  test('what is shared can still be read after the sheet has closed', async () => {
    const { documents, received } = open();
    const file = { name: 'BFI-to-PDX.gpx', mimeType: 'application/gpx+xml', text: 'Café' };
    await documents.shareFile(file);
    await documents.shareText('KBFI KPDX');
    expect(received()).toMatchObject([file, { text: 'KBFI KPDX' }]);
  });
});

test('a UTF-16 route reads on a phone, whose own decoder knows only UTF-8', () => {
  expect(() => new TextDecoder('utf-16le')).toThrow();
  const text = '\uFEFF<gpx><wpt lat="1" lon="2"><name>Café</name></wpt></gpx>';
  const bytes = Uint8Array.from(Buffer.from(text, 'utf16le'));
  expect(readRouteFile({ bytes }).places).toEqual([{ name: 'Café', lat: 1, lon: 2 }]);
});

test('the phone keeps no copy of a picked file, and only the last one shared', async () => {
  const { documents, offer } = onPhone();
  offer('trip.gpx', 'abcd');
  await documents.pick(3);
  for (const name of ['a.kml', 'a.kml', 'b.kml'])
    await documents.shareFile({ name, mimeType: 'text/xml', text: name });
  expect(sheets.copies.some(({ exists }) => exists)).toBe(false);
  expect(sheets.shared.map(({ file }) => file.exists)).toEqual([false, false, true]);
});
