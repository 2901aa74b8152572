import {screenNamed} from '@/components/shell/screenNamed';

export default screenNamed('MonthlySummary');
