/** The browser entry point. Its URL parameters are listed in docs/testing.md. */
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import App from '../App';
import { commonServices } from '../util/device/commonServices';
import { createNagerDateService } from '../util/http/nagerDate';
import { browserAttachmentFiles } from './browserAttachmentFiles';
import { createFakeHolidayService } from './fakeHolidayService';
import { createMemoryStorage } from './memoryStorage';
import { seedSample } from './seedSample';

// More sample events than this exceed the quota of localStorage.
const MAX_PERSISTED_SAMPLE_COUNT = 8000;

// react-native-modal registers a BackHandler on every platform.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

function createHolidayService(mode) {
  if (mode === 'real') return createNagerDateService();
  return createFakeHolidayService({
    delayMs: mode === 'slow' ? 3000 : 100,
    shouldFail: () => mode === 'fail' || !navigator.onLine,
  });
}

async function startApp(params) {
  const sample = params.get('sample');
  const services = {
    ...commonServices,
    attachmentFiles: browserAttachmentFiles,
    crashReporter: { record: (error) => console.warn('Crash report:', error) },
    holidayService: createHolidayService(params.get('holidays')),
  };
  if (Number(sample) > MAX_PERSISTED_SAMPLE_COUNT) services.storage = createMemoryStorage();
  if (sample !== null) await seedSample(services, sample);
  registerRootComponent(() => <App services={services} />);
}

startApp(new URLSearchParams(window.location.search));
