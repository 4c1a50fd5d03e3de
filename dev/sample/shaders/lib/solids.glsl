// Ray marching over the signed distance field that the scene defines, lit by one sun.
float getDistance(vec3 position);
vec3 getAlbedo(vec3 position);

float box(vec3 position, vec3 halfSize) {
  vec3 excess = abs(position) - halfSize;
  return length(max(excess, 0.)) + min(max(excess.x, max(excess.y, excess.z)), 0.);
}

float cylinder(vec3 position, float radius, float halfHeight) {
  vec2 excess = vec2(length(position.xz) - radius, abs(position.y) - halfHeight);
  return length(max(excess, 0.)) + min(max(excess.x, excess.y), 0.);
}

float arch(vec2 position, float radius) { return length(vec2(position.x, max(position.y, 0.))) - radius; }

struct Surface { bool isHit; vec3 position; vec3 normal; vec3 ray; };

Surface traceSolids(vec3 origin, vec3 ray) {
  float travel = 0.;
  for (int index = 0; index < 130 && travel < 60.; index++) {
    float clearance = getDistance(origin + ray * travel);
    if (clearance < .0006) break;
    travel += clearance * .9;
  }
  vec3 position = origin + ray * travel;
  vec2 delta = vec2(.002, 0);
  vec3 gradient = vec3(getDistance(position + delta.xyy), getDistance(position + delta.yxy), getDistance(position + delta.yyx));
  return Surface(travel < 60., position, normalize(gradient - getDistance(position)), ray);
}

vec3 shadeSurface(Surface surface, vec3 sun, vec3 sunColor, vec3 ambientColor, float gloss) {
  float visibility = 1., travel = .03, occlusion = 0.;
  for (int index = 0; index < 70 && travel < 14. && visibility > 0.; index++) {
    float clearance = getDistance(surface.position + surface.normal * .01 + sun * travel);
    visibility = min(visibility, 42. * clearance / travel);
    travel += clamp(clearance, .015, .5);
  }
  for (float reach = .04; reach < 1.; reach *= 2.) {
    occlusion += max(1. - getDistance(surface.position + surface.normal * reach) / reach, 0.) * .17;
  }
  visibility = smoothstep(0., 1., visibility);
  vec3 light = sunColor * visibility * max(dot(surface.normal, sun), 0.);
  light += ambientColor * max(1. - occlusion, .1) * (.85 + .15 * surface.normal.y - .12 * surface.normal.x);
  float highlight = gloss * visibility * pow(max(dot(surface.normal, normalize(sun - surface.ray)), 0.), 60.);
  return pow(getAlbedo(surface.position) * light + highlight, vec3(1. / 2.2));
}
