export { GymEditorScreen as default } from '../../../../components/gyms/operator/GymEditorScreen';
