import { registerApp } from '@/register-app';
import { createPhoneServices } from '@/services/phone/create-phone-services';

registerApp(createPhoneServices());
