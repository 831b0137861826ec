export const ROLE_LABELS = { owner: 'Owner', tech: 'Technician' };
