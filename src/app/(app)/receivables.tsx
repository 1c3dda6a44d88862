export { ReceivablesScreen as default } from '@/features/payments/receivables-screen';
