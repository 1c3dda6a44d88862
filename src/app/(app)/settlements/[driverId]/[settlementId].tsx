export { ClosedSettlementScreen as default } from '@/features/settlements/closed-settlement-screen';
