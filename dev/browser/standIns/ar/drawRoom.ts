import {vec3} from 'gl-matrix';

import type {CameraPose, Matrix4, Vector3} from '@/models/ar/types';

import {NEAR_PLANE_METRES} from './camera';
import {ROOM_POLYGONS} from './room';

function transformVertices(vertices: Vector3[], matrix: Matrix4): Vector3[] {
  return vertices.map(
    vertex => vec3.transformMat4([], vertex, matrix) as Vector3,
  );
}

/** Cuts off the part of a camera-space polygon that lies behind the near plane. */
function clipPolygon(vertices: Vector3[]): Vector3[] {
  const nearZ = -NEAR_PLANE_METRES;
  const isVisible = (vertex: Vector3) => vertex[2] < nearZ;
  return vertices.flatMap((start, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    const edgeVertices = isVisible(start) ? [start] : [];
    if (isVisible(start) !== isVisible(end)) {
      const fraction = (nearZ - start[2]) / (end[2] - start[2]);
      edgeVertices.push(vec3.lerp([], start, end, fraction) as Vector3);
    }
    return edgeVertices;
  });
}

export function drawRoom(context: CanvasRenderingContext2D, pose: CameraPose) {
  const {width, height} = context.canvas;
  for (const {color, vertices} of ROOM_POLYGONS) {
    const visibleVertices = clipPolygon(
      transformVertices(vertices, pose.viewMatrix),
    );
    context.beginPath();
    for (const [x, y] of transformVertices(
      visibleVertices,
      pose.projectionMatrix,
    )) {
      context.lineTo(((1 + x) / 2) * width, ((1 - y) / 2) * height);
    }
    context.fillStyle = color;
    context.fill();
  }
}
