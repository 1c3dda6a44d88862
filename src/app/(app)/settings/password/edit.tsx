export { PasswordEditScreen as default } from '@/features/settings/password-edit-screen';
