import { defineTrackingTask } from '@/data/tracking/tracking-task';
import { registerApp } from '@/register-app';
import { createPhoneServices } from '@/services/phone/create-phone-services';

const services = createPhoneServices();

defineTrackingTask(services);
registerApp(services);
