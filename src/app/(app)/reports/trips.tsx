export { ReportTripsScreen as default } from '@/features/reports/report-trips-screen';
