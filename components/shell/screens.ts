import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

// In a browser a module runs on first use. These are slow to, and the camera's tap should not wait.
void [Animated.View, useAnimatedStyle, Gesture, GestureDetector];

// Every screen but Home. Routes reach them through `screenNamed`.
export {default as BackupPage} from '@/components/backup/BackupPage';
export {default as HandAlignment} from '@/components/align/HandAlignment';
export {default as LegalText} from '@/components/legal/LegalText';
export {default as MonthlySummary} from '@/components/summary/MonthlySummary';
export {default as OpenFailure} from './OpenFailure';
export {default as Paywall} from '@/components/paywall/Paywall';
export {default as PhotoCheck} from '@/components/repair/PhotoCheck';
export {default as ProjectCalendar} from '@/components/calendar/ProjectCalendar';
export {default as ProjectCamera} from '@/components/camera/ProjectCamera';
export {default as ProjectCompare} from '@/components/compare/ProjectCompare';
export {default as ProjectDetail} from '@/components/project/ProjectDetail';
export {default as ProjectEditor} from '@/components/editor/ProjectEditor';
export {default as ProjectImport} from '@/components/import/ProjectImport';
export {default as RestorePage} from '@/components/backup/RestorePage';
export {default as RouteViewer} from '@/components/viewer/RouteViewer';
export {default as SettingsPage} from '@/components/settings/SettingsPage';
export {default as SliderVideo} from '@/components/video/SliderVideo';
export {default as Timelapse} from '@/components/video/Timelapse';
