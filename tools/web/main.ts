import { addServiceWorker } from './add-service-worker';
import { exportSite } from './export-site';

const folder = process.argv[2] ?? 'dist';
exportSite(folder);
void addServiceWorker(folder);
