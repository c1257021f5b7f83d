import type { PeerStatus, TransportState } from "core/services/calls/call-transport";
import type { CallParticipantPublic } from "shared/api/generated";
import type { CallSession } from "store/calls/types";

export type Tile = {
  key: string;
  userId: string | null;
  isLocal: boolean;
  /** Null while the tile shows an avatar. */
  streamUrl: string | null;
  isMirrored: boolean;
  isMuted: boolean;
  isSpeaking: boolean;
  hasVideoSlot: boolean;
  status: PeerStatus;
};

type TileSources = {
  accountId: string | null;
  session: CallSession;
  participants: CallParticipantPublic[];
  transport: TransportState;
};

/** The peers come in the order in which they joined. */
export const buildTiles = ({
  accountId,
  session,
  participants,
  transport
}: TileSources): { localTile: Tile; peerTiles: Tile[] } => {
  const local = participants.find(({ peer_id }) => peer_id === session.peerId);
  const localTile: Tile = {
    key: "local",
    userId: accountId,
    isLocal: true,
    streamUrl: session.isCameraOn ? transport.localStreamUrl : null,
    isMirrored: session.cameraFacing === "user",
    isMuted: session.isMuted,
    isSpeaking: false,
    hasVideoSlot: local?.has_video_slot ?? true,
    status: "connected"
  };
  const peerTiles = participants
    .filter((participant) => participant !== local)
    .map((participant): Tile => {
      const { status = "connecting", streamUrl = null } =
        transport.peers[participant.peer_id] ?? {};
      const isVideoShown =
        participant.is_camera_on && localTile.hasVideoSlot && status === "connected";
      return {
        key: participant.peer_id,
        userId: participant.user_id,
        isLocal: false,
        streamUrl: isVideoShown ? streamUrl : null,
        isMirrored: false,
        isMuted: participant.is_muted,
        isSpeaking: participant.peer_id === transport.speakingPeerId,
        hasVideoSlot: participant.has_video_slot,
        status
      };
    });
  return { localTile, peerTiles };
};

/** Up to two tiles are stacked, and more take two columns. */
export const getColumnCount = (tileCount: number): number => (tileCount > 2 ? 2 : 1);
