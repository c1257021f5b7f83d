import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import PhoneOff from "lucide-react-native/icons/phone-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Video from "lucide-react-native/icons/video";
import VideoOff from "lucide-react-native/icons/video-off";
import Volume2 from "lucide-react-native/icons/volume-2";
import { sessionChanged } from "store/calls/slice";
import { flipCamera, hangUp, setCameraOn, setMuted } from "store/calls/thunks";
import type { CallSession } from "store/calls/types";
import { useAppDispatch } from "store/hooks";
import type { CallControl } from "../components/RoundControl";

type ControlName = "mute" | "camera" | "flip" | "speaker" | "hangUp";

export const useCallControls = ({
  isMuted,
  isCameraOn,
  isSpeakerOn,
  media
}: CallSession): Record<ControlName, CallControl> => {
  const dispatch = useAppDispatch();
  // Highlighted means "not as the call began": a stopped camera in a video call, and vice versa.
  const isCameraHighlighted = isCameraOn !== (media === "video");

  return {
    mute: {
      label: "Mute",
      icon: isMuted ? MicOff : Mic,
      isOn: isMuted,
      tone: isMuted ? "highlighted" : "neutral",
      onPress: () => dispatch(setMuted(!isMuted))
    },
    camera: {
      label: "Camera",
      icon: isCameraOn ? Video : VideoOff,
      isOn: isCameraOn,
      tone: isCameraHighlighted ? "highlighted" : "neutral",
      onPress: () => dispatch(setCameraOn(!isCameraOn))
    },
    flip: {
      label: "Flip camera",
      icon: SwitchCamera,
      disabled: !isCameraOn,
      onPress: () => dispatch(flipCamera())
    },
    speaker: {
      label: "Speaker",
      icon: Volume2,
      isOn: isSpeakerOn,
      tone: isSpeakerOn ? "highlighted" : "neutral",
      onPress: () => dispatch(sessionChanged({ isSpeakerOn: !isSpeakerOn }))
    },
    hangUp: { label: "Hang up", icon: PhoneOff, tone: "end", onPress: () => dispatch(hangUp()) }
  };
};
