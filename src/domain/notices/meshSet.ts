import type { PublishedNotice } from '@/types/api';

interface MeshSetInput {
  watchedMeshCodes: string[];
  activeNotices: PublishedNotice[];
  /** The meshes of the stored cursor. Keeping one of these needs no new subscription or fetch. */
  previousMeshCodes: string[];
}

export function getMeshTopic(meshCode: string): string {
  return `mesh_${meshCode}`;
}

/**
 * The sorted meshes to subscribe to and request: the watched ones, and a mesh of each active notice
 * so that someone who has evacuated gets its lift. A successor inherits all meshes of its
 * predecessor, so one is enough; the others would bring alerts for cells that nobody here watches.
 */
export function computeMeshSet(input: MeshSetInput): string[] {
  const { watchedMeshCodes, activeNotices, previousMeshCodes } = input;
  const meshSet = new Set(watchedMeshCodes);
  for (const { meshCodes } of activeNotices) {
    const meshCode =
      meshCodes.find((code) => meshSet.has(code)) ??
      meshCodes.find((code) => previousMeshCodes.includes(code)) ??
      meshCodes[0];
    if (meshCode !== undefined) meshSet.add(meshCode);
  }
  return [...meshSet].sort();
}
