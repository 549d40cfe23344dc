# MediaMTX 1.17 for Watchround's site video. See docs/meetings.md.
# An environment variable such as MTX_AUTHHTTPADDRESS overrides the setting of that name.

# Watchround authorizes every publish, read and API request. Use its PORT here.
authMethod: http
authHTTPAddress: http://127.0.0.1:3000/mediamtx/authorize
authHTTPExclude: []

# MEDIAMTX_API_URL
api: true
apiAddress: 127.0.0.1:9997

# MEDIAMTX_HLS_URL is the HTTPS reverse proxy in front of this address.
hls: true
hlsAddress: 127.0.0.1:8888
hlsVariant: fmp4

# MEDIAMTX_PUBLISH_URL
rtsp: true
rtspAddress: :8554
rtspTransports: [tcp]

rtmp: false
webrtc: false
srt: false

paths:
  all_others:
