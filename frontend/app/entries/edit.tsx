export { EntryEditorScreen as default } from '../../components/training/editor/EntryEditorScreen';
