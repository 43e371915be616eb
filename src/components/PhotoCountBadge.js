import MediaBadge from './MediaBadge';

/** Overlays the corner of a vehicle's primary photo. Renders nothing without photos. */
export default function PhotoCountBadge({ photoCount }) {
  return photoCount > 0 ? <MediaBadge icon="camera" label={photoCount} /> : null;
}
