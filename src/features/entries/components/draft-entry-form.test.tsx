import { act } from '@testing-library/react-native';
import { openRoute, pressControl, typeText } from '@test/user-actions';
import { FAKE_PHOTO } from '@test/fake-services';
import { buildDraft } from '@test/record-builders';
import { renderApp } from '@test/render-app';
import { TEST_TIME } from '@test/signed-in-phone';
import { createOpenDraft, getMessageStore } from '@/data/assistant/message-store';
import { readDraft } from '@/data/assistant/read-draft';
import { keepFile } from '@/data/media/media-files';
import { listEntryReceipts } from '@/data/media/receipts';

async function openPhotoDraft() {
  const session = (await renderApp('/')).getSession();
  const fileId = await keepFile(session, FAKE_PHOTO);
  act(() =>
    getMessageStore(session).put({
      id: 'message-1',
      sequenceNumber: 1,
      content: { source: 'photo', fileId },
      language: 'pt-BR',
      sentAt: TEST_TIME,
      location: null,
      status: 'done',
      errorCode: null,
      transcript: null,
      isTranscriptSimulated: false,
      drafts: [createOpenDraft(buildDraft({ liters: 100 }))],
    }),
  );
  await openRoute('/entries/new?messageId=message-1&draftIndex=0');
  return session;
}

it('confirms the draft with the edits', async () => {
  const session = await openPhotoDraft();
  await typeText('Valor', '625');

  await pressControl('Salvar');

  expect(readDraft(session, { messageId: 'message-1', draftIndex: 0 })).toMatchObject({
    state: 'saved',
    entry: { amountCents: 62_500, liters: 100, source: 'photo' },
  });
});

it("keeps the draft's photo as the receipt", async () => {
  const session = await openPhotoDraft();

  await pressControl('Salvar');

  expect(listEntryReceipts(session, 'message-1-0')).toHaveLength(1);
});

it('leaves out a photo that the user removed', async () => {
  const session = await openPhotoDraft();
  await pressControl('Remover recibo');

  await pressControl('Salvar');

  expect(session.records.listEntries().map(({ id }) => listEntryReceipts(session, id))).toEqual([[]]);
});
