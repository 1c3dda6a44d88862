export { NewEntryScreen as default } from '@/features/entries/new-entry-screen';
