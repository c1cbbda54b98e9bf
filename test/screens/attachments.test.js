import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../dev/sampleRecords';
import {
  advanceTime,
  enterText,
  launchApp,
  openEvent,
  pressButton,
  pressControl,
} from '../support/appDriver';
import { buildPickedFile } from '../support/services';

async function attachDocument() {
  const services = await launchApp();
  services.filePickers.pickDocuments.mockResolvedValue([buildPickedFile('plan.pdf', 2048)]);
  await pressButton('Add event');
  await enterText('Title', 'Trip');
  await pressButton('Files');
  return services;
}

test('denied photo access leads to system settings', async () => {
  const services = await attachDocument();
  services.filePickers.requestPhotoAccess.mockResolvedValue(false);
  await pressButton('Photo library');
  await pressButton('Open settings');
  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

test('discarding the draft deletes its file', async () => {
  const { attachmentFiles } = await attachDocument();
  expect(attachmentFiles.storedPaths.size).toBe(1);
  await pressButton('Cancel');
  await pressButton('Discard changes');
  expect(attachmentFiles.storedPaths.size).toBe(0);
});

test('the preview of a document opens it in the system viewer', async () => {
  const { attachmentFiles } = await attachDocument();
  await pressButton('plan.pdf');
  expect(screen.getByText('PDF file · 2 KB')).toBeOnTheScreen();
  await pressButton('Open');
  expect(attachmentFiles.openFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'plan.pdf' }),
  );
});

test('the preview reports a missing file', async () => {
  const { attachmentFiles } = await attachDocument();
  attachmentFiles.storedPaths.clear();
  await pressButton('plan.pdf');
  await advanceTime(10);
  expect(screen.getByText('This file is no longer on this phone.')).toBeOnTheScreen();
});

test('a location that cannot be opened gets a message', async () => {
  const { links } = await launchApp({
    events: [buildEvent({ start: '2027-01-12', location: 'Town hall' })],
  });
  links.openMap.mockRejectedValue(new Error('No activity found'));
  await openEvent('12 January', 'Event');
  await pressControl('link', 'Town hall');
  expect(screen.getByText('No app on this phone could open the link.')).toBeOnTheScreen();
});
