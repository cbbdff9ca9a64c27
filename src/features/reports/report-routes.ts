import type { Href } from 'expo-router';

export function getReportRoute(reportId: string): Href {
  return { pathname: '/reports/[id]', params: { id: reportId } };
}

export function getPdfRoute(reportId: string): Href {
  return { pathname: '/reports/[id]/pdf', params: { id: reportId } };
}
