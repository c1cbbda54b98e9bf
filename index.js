import { registerRootComponent } from 'expo';
import App from './App';
import { attachmentFiles } from './util/device/attachmentFiles';
import { commonServices } from './util/device/commonServices';
import { createCrashlyticsReporter } from './util/device/crashlytics';
import { createNagerDateService } from './util/http/nagerDate';

const services = {
  ...commonServices,
  attachmentFiles,
  crashReporter: createCrashlyticsReporter(),
  holidayService: createNagerDateService(),
};

registerRootComponent(() => <App services={services} />);
