import '@expo/metro-runtime';
import { defineTrackingTask } from '@/data/tracking/tracking-task';
import { registerApp } from '@/register-app';
import { createDevServices } from './create-dev-services';

const services = createDevServices();

defineTrackingTask(services);
registerApp(services);
