export { EntryScreen as default } from '../../components/training/detail/EntryScreen';
