import {router} from 'expo-router';

export function useImportStart(projectId: string): () => void {
  return () => router.navigate(`/project/${projectId}/import`);
}
