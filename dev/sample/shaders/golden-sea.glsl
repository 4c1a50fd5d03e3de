const vec3 SUN = vec3(.1, .045, .994);

vec3 drawSky(vec3 ray) {
  vec3 color = ramp(ray.y * 2.6, 0xff9a3c, 0xe9804e, 0x6e6478, 0x1c3550);
  float clouds = smoothstep(.48, .75, fractalNoise(ray.xz / (ray.y + .06) * vec2(.8, 1.5) + 5., 6));
  color = mix(color, mix(rgb(0x6a4352), rgb(0xffc070), glow(ray.xy - SUN.xy, .2)), clouds * .75);
  return color + rgb(0xffd890) * (.9 * glow(ray.xy - SUN.xy, .07) + smoothstep(.018, .015, length(ray - SUN)));
}

float getSwell(vec2 position) { return fractalNoise(position * vec2(.5, .9), 4); }

vec3 renderScene(vec2 point) {
  vec3 ray = normalize(vec3(point.x, point.y - .08, 1.4));
  if (ray.y > 0.) return drawSky(ray);
  vec2 position = ray.xz * 2.4 / -ray.y, delta = vec2(.02, 0);
  float height = getSwell(position);
  vec3 normal = normalize(vec3(height - getSwell(position + delta), .062, height - getSwell(position + delta.yx)));
  float fresnel = pow(1. - max(dot(-ray, normal), 0.), 3.);
  vec3 reflected = reflect(ray, normal);
  vec3 color = mix(rgb(0x08202f), drawSky(vec3(reflected.x, abs(reflected.y), reflected.z)), .15 + .8 * fresnel);
  color += rgb(0xffb050) * glow(reflected.xy - SUN.xy, .09) * 1.3;
  return mix(color, rgb(0xe8884a), exp(ray.y * 90.) * .6);
}
