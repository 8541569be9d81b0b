export { OperatorLayout as default } from '../../components/moderation/console/OperatorLayout';
