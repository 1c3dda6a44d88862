export { EditEntryScreen as default } from '@/features/entries/edit-entry-screen';
