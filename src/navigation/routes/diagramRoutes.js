import { DiagramScreen } from '../../screens/Diagram/DiagramScreen.js';

export const diagramRoutes = [{ name: 'Diagram', component: DiagramScreen }];
