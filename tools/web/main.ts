import { exportSite } from './export-site';

exportSite(process.argv[2] ?? 'dist');
