import { registerRootComponent } from 'expo';

import { deviceAdapters } from '@/adapters/device';
import { AppRoot } from '@/AppRoot';
import { readApiBaseUrl } from '@/config/api';
import { createServices } from '@/services/createServices';
import { defineBackgroundTasks } from '@/services/defineBackgroundTasks';

const services = createServices({ adapters: deviceAdapters, apiBaseUrl: readApiBaseUrl() });
defineBackgroundTasks(services);

registerRootComponent(() => <AppRoot services={services} />);
