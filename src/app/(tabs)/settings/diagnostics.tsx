export { DiagnosticsScreen as default } from '@/components/settings/DiagnosticsScreen';
