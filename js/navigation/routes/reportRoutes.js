import {ExportScreen} from '../../screens/export/ExportScreen';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';
import {ReportViewerScreen} from '../../screens/reports/ReportViewerScreen';

export const reportRoutes = {
  export: {component: ExportScreen},
  reports: {component: ReportsScreen},
  reportViewer: {component: ReportViewerScreen},
};
