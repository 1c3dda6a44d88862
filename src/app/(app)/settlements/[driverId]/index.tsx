export { SettlementScreen as default } from '@/features/settlements/settlement-screen';
